import { useFormik } from 'formik';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { needsApproval } from '../../../../domain/communities.js';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import PostingRefusal from '../../components/posting/PostingRefusal';
import Screen from '../../components/Screen';
import { useGoBack } from '../../components/use-go-back';
import { useSaveEntry } from '../../controllers/communities';
import { changeDraft, clearDraft, useDraft } from '../../controllers/drafts';
import { toast } from '../../helpers/toast';
import JobFields from './JobFields';
import { allFilled } from './rules';
import ThreadFields from './ThreadFields';

const FORMS = {
  thread: { Fields: ThreadFields, names: ['text'] },
  job: { Fields: JobFields, names: ['title', 'description', 'location', 'closesOn'] },
};

/** Writes a thread or an advert, or changes `entry`. */
const EntryEditor = ({ kind, community, entry }) => {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { Fields, names } = FORMS[kind];
  const draftName = `${kind} ${entry?.id ?? community.id}`;
  const save = useSaveEntry(
    kind,
    { id: entry?.id, communityId: community.id },
    { onSuccess: () => clearDraft(draftName) },
  );

  const onSuccess = ({ status }) => {
    toast(t(status === 'pending' ? 'communities.sentForApproval' : 'posting.posted'));
    goBack();
  };
  const form = useFormik({
    initialValues: useDraft(draftName, Object.fromEntries(names.map((name) => [name, entry?.[name] ?? '']))),
    validationSchema: allFilled(names),
    onSubmit: (values) => save.mutate(values, { onSuccess }),
  });
  const { values } = form;
  const untouched = useRef(values);
  useEffect(() => {
    if (values !== untouched.current) changeDraft(draftName, values);
  }, [draftName, values]);

  const waits = needsApproval(community.role);
  const footer = (
    <>
      <PostingRefusal error={save.error} />
      <Button
        title={t(waits ? 'communities.sendForApproval' : 'posting.post')}
        loading={save.isPending}
        onPress={form.handleSubmit}
      />
    </>
  );
  return (
    <Screen
      scroll
      title={t(entry ? 'common.edit' : `communities.${kind}.add`)}
      subtitle={community.name}
      footer={footer}
    >
      <Fields form={form} community={community} />
      {waits && <Notice icon="time-outline" message={t('communities.approvalHint')} />}
    </Screen>
  );
};

export default EntryEditor;
