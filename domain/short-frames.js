// A receipt is mostly field names, and a message causes five of them. A client that signs in with `short: true` gets
// these frames as `[shape, ...values]`. A shape's place in the list is its number, so add only at the end.
const SHAPES = [
  [{ type: 'message.delivered' }, ['conversationId', 'seq']],
  [{ type: 'message.read' }, ['conversationId', 'seq']],
  [{ type: 'message.status', status: 'sent' }, ['id', 'seq', 'rev', 'sentAt']],
  [{ type: 'message.status', status: 'delivered' }, ['conversationId', 'userId', 'seq']],
  [{ type: 'message.status', status: 'read' }, ['conversationId', 'userId', 'seq']],
];

const fits = (frame, [fixed, fields]) =>
  frame.type === fixed.type &&
  frame.status === fixed.status &&
  fields.every((field) => frame[field] !== undefined) &&
  Object.keys(frame).every((field) => field in fixed || fields.includes(field) || frame[field] === undefined);

/** The short form of a frame that has one, and otherwise the frame. */
export function shorten(frame) {
  const number = SHAPES.findIndex((shape) => fits(frame, shape));
  return number < 0 ? frame : [number, ...SHAPES[number][1].map((field) => frame[field])];
}

export function expand(frame) {
  const shape = Array.isArray(frame) && Number.isInteger(frame[0]) && SHAPES[frame[0]];
  if (!shape) return frame;
  const [fixed, fields] = shape;
  const expanded = Object.assign({}, fixed);
  fields.forEach((field, at) => (expanded[field] = frame[at + 1]));
  return expanded;
}
