import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Grid from './Grid';
import { stickerSections } from './sections';
import StickerCell from './StickerCell';
import { useWithRecents } from './use-with-recents';

const StickerGrid = ({ country, onSend }) => {
  const { t } = useTranslation();
  const packs = useMemo(() => stickerSections(country, t), [country, t]);
  return <Grid sections={useWithRecents('sticker', packs)} cell={88} Cell={StickerCell} onPick={onSend} />;
};

export default StickerGrid;
