import { useTranslation } from 'react-i18next';
import { useMe } from '../repository/session';
import IconButton from './IconButton';
import ReportSheet from './ReportSheet';
import { useSheet } from './use-sheet';

/** For the header of a page that belongs to someone else. */
const ReportPersonButton = ({ userId }) => {
  const { t } = useTranslation();
  const [sheet, openSheet] = useSheet();
  if (useMe().id === userId) return null;
  const report = () => openSheet(ReportSheet, { targetType: 'user', targetId: userId });
  return (
    <>
      <IconButton icon="flag-outline" label={t('profile.report')} onPress={report} />
      {sheet}
    </>
  );
};

export default ReportPersonButton;
