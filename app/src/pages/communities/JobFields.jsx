import { useTranslation } from 'react-i18next';
import { closingDays } from '../../../../domain/communities.js';
import { COMMUNITY_LIMITS } from '../../../../domain/limits/communities.js';
import DateField from '../../components/DateField';
import FormField from '../../components/FormField';

const JobFields = ({ form, community }) => {
  const { t } = useTranslation();
  const dateProblem = form.submitCount > 0 && form.errors.closesOn;
  return (
    <>
      <FormField
        form={form}
        name="title"
        label={t('communities.job.name')}
        maxLength={COMMUNITY_LIMITS.jobTitleLength}
      />
      <FormField
        multiline
        form={form}
        name="description"
        label={t('communities.job.description')}
        placeholder={t('communities.job.descriptionHint')}
        maxLength={COMMUNITY_LIMITS.textLength}
      />
      <FormField
        form={form}
        name="location"
        label={t('communities.job.location')}
        maxLength={COMMUNITY_LIMITS.locationLength}
      />
      <DateField
        label={t('communities.job.closesOn')}
        value={form.values.closesOn || null}
        onChange={(date) => form.setFieldValue('closesOn', date)}
        error={dateProblem && t(dateProblem)}
        {...closingDays(community.timeZone, new Date())}
      />
    </>
  );
};

export default JobFields;
