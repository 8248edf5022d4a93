import { t } from '../../../helpers/i18n';

/** Who cancelled and why, in a sentence or two. */
export const describeCancellation = ({ by, reason, note }) =>
  [by && t(`orders.cancelledBy.${by}`), reason !== 'other' && `${t(`orders.reasons.${reason}`)}.`, note]
    .filter(Boolean)
    .join(' ');
