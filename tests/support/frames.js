/**
 * The socket events that a server in this process handles, as `{ type, schema }`, and `sendAndWait(socket, frame)`,
 * which gives the frames that came back. Many events have no answer, so it waits on the handler itself.
 */
export function watchFrames({ ctx: { sockets } }) {
  const running = new Set();
  const events = sockets.handledTypes().map((type) => {
    const handler = sockets.handlerFor(type);
    const { handle } = handler;
    handler.handle = (...args) => {
      const work = Promise.resolve().then(() => handle(...args));
      running.add(work);
      return work.finally(() => running.delete(work));
    };
    return { type, schema: handler.validate.schema };
  });

  async function sendAndWait(socket, frame) {
    const before = socket.frames.length;
    socket.send(frame);
    if (frame.type === 'ping') await socket.next('pong');
    await socket.settle();
    await Promise.allSettled(running);
    await socket.settle();
    return socket.frames.slice(before);
  }

  return { events, sendAndWait };
}
