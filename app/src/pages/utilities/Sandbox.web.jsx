import { useLatest } from '../../components/use-latest';

const HOLDER = '/app/sandbox.xhtml';

// The service worker keeps what has been fetched, and a utility may first be opened with no network.
fetch(HOLDER).catch(() => {});

const Sandbox = ({ page, title, onMessage }) => {
  const receive = useLatest(onMessage);

  const run = ({ target: { contentWindow: holder } }) => {
    const frame = holder.document.createElement('iframe');
    Object.assign(frame, { sandbox: 'allow-scripts', title, srcdoc: page });
    holder.addEventListener('message', ({ source, data }) => source === frame.contentWindow && receive(data));
    holder.document.body.append(frame);
  };

  return <iframe src={HOLDER} title={title} onLoad={run} style={{ flex: 1, width: '100%', border: 0 }} />;
};

export default Sandbox;
