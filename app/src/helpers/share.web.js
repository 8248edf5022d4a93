import { copyText } from './clipboard';

const shareOr = async (data, otherwise) => {
  if (!navigator.canShare?.(data)) return otherwise();
  await navigator.share(data).catch((error) => error.name !== 'AbortError' && otherwise());
};

/** A browser without a share sheet copies the text. */
export const shareText = (text) => shareOr({ text }, () => copyText(text));

/** A browser that cannot share the file downloads it. */
export const shareFile = async ({ name, type, content, uri }) => {
  const file = new File([content ?? (await (await fetch(uri)).blob())], name, { type });
  await shareOr({ files: [file] }, () =>
    Object.assign(document.createElement('a'), { href: URL.createObjectURL(file), download: name }).click(),
  );
};
