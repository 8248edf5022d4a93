/** Chrome on Android has a contact picker. Other browsers search by number. */
export const CAN_READ_CONTACTS = 'contacts' in navigator;

/** The picker asks each time. */
export const mayReadContacts = async () => false;

export const readContacts = async () => {
  const picked = await navigator.contacts.select(['name', 'tel'], { multiple: true }).catch(() => null);
  return picked?.map(({ name, tel }) => ({ name: name[0], numbers: tel })) ?? null;
};
