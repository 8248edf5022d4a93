/** A call is dark in both schemes. White reads on each of these. */
export const CALL_COLORS = {
  ground: ['#0C3F44', '#04181A'],
  shade: ['rgba(0, 0, 0, 0.7)', 'transparent'],
  soft: '#CFE9EB',
  ink: '#062528',
  accept: '#1B8050',
  end: '#D63434',
};

export const kindOf = ({ isVideo }) => (isVideo ? 'video' : 'voice');

/** Lays the handset down. */
export const HUNG_UP = { transform: [{ rotate: '135deg' }] };
