export const REPORT_REASONS = ['false_info', 'abuse', 'bullying', 'spam', 'other'];
