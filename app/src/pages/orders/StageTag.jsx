import { useTranslation } from 'react-i18next';
import Tag from '../../components/Tag';
import { STAGE_LOOKS, stageKeyOf } from './wording';

const StageTag = ({ order, side }) => {
  const { t } = useTranslation();
  const key = stageKeyOf(order);
  return (
    <Tag label={t(`orders.stages.${key === 'waiting' && side === 'seller' ? 'new' : key}`)} {...STAGE_LOOKS[key]} />
  );
};

export default StageTag;
