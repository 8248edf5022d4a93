/** Compares versions such as 1.10.0 part by part. */
export function isOlderThan(version, other) {
  const [parts, otherParts] = [version, other].map((text) => text.split('.').map((part) => parseInt(part, 10)));
  return parts.map((part, index) => part - otherParts[index]).find(Boolean) < 0;
}
