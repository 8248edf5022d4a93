import { CARDS, MESSAGE_KINDS } from '../extensions';
import CardContent from './CardContent';
import GifContent from './GifContent';
import PhotoContent from './PhotoContent';
import PlainContent from './PlainContent';
import StickerContent from './StickerContent';
import VoiceContent from './VoiceContent';

const KINDS = { image: PhotoContent, voice: VoiceContent, sticker: StickerContent, gif: GifContent };

/** The component that draws what a message holds besides its words. A kind newer than this app gets its name. */
export const contentOf = ({ kind, card, removal }) => {
  if (removal) return PlainContent;
  if (kind === 'text') return null;
  if (kind === 'card' && card.type in CARDS) return CardContent;
  return KINDS[kind] ?? MESSAGE_KINDS[kind] ?? PlainContent;
};
