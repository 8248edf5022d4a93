/** Picks one of a group of radio buttons by the start of its label. The first match is the outermost. */
export const choose = (phone, label) =>
  phone.page.getByRole('radio', { name: label }).filter({ visible: true }).first().click();

/** Taps a button, and then the one of the same name on the sheet that asks whether it is meant. */
export async function tapAndConfirm(phone, name, question) {
  await phone.tap(name);
  await phone.sees(question);
  await phone.tap(name);
}
