import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

export const CAN_READ_CONTACTS = true;

/** Whether reading would go ahead without a question. */
export const mayReadContacts = async () => (await getPermissionsAsync()).granted;

/** The phone book as `{name, numbers}`, or null if the user refuses. */
export const readContacts = async () => {
  if (!(await requestPermissionsAsync()).granted) return null;
  const contacts = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]);
  return contacts.map(({ fullName, phones }) => ({
    name: fullName,
    numbers: (phones ?? []).map(({ number }) => number),
  }));
};
