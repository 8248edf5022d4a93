import { create } from 'zustand';
import { afterModalExit } from './modal-exit';

/** The one question or menu that is open. DialogHost draws it. */
export const useDialog = create(() => ({ dialog: null }));

const ask = (dialog) =>
  new Promise((resolve) => {
    useDialog.getState().dialog?.resolve();
    useDialog.setState({ dialog: { ...dialog, resolve } });
  });

export const answerDialog = (answer) => {
  const { dialog } = useDialog.getState();
  useDialog.setState({ dialog: null });
  // The answer may open a picker or the share sheet.
  requestAnimationFrame(() => afterModalExit(() => dialog?.resolve(answer)));
};

/** Shows a component of its own making, and resolves to what it gives its `onAnswer`. */
export const openDialog = (Component) => ask({ Component });

/** `{title, message?, action, destructive?}` → whether the user agreed. */
export const confirm = async (question) => Boolean(await ask(question));

/**
 * `{title?, top?, items}`. An item is `{label, icon?, hint?, destructive?, selected?, onPress}`; falsy ones are
 * skipped. `top` is an element above them. Resolves to what the chosen item's `onPress` returns.
 */
export const openMenu = async ({ items, ...menu }) => (await ask({ ...menu, items: items.filter(Boolean) }))?.onPress();
