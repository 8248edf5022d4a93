import { GIFS } from '../../../../domain/expressions.js';
import GifCell from './GifCell';
import Grid from './Grid';

const SECTIONS = [{ key: 'gifs', items: GIFS.map((id) => ({ id })) }];

const GifGrid = ({ onSend }) => <Grid sections={SECTIONS} cell={116} Cell={GifCell} onPick={onSend} />;

export default GifGrid;
