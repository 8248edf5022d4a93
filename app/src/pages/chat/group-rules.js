import { object, string } from 'yup';

export const GROUP_RULES = object({ title: string().trim().required('errors.group_needs_title') });
