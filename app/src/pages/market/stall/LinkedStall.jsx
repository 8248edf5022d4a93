import { useStall } from '../../../controllers/discovery';
import StallRow from '../StallRow';

/** Shows nothing for a stall that has left the market. */
const LinkedStall = ({ stallId }) => {
  const { data } = useStall(stallId);
  return data ? <StallRow stall={data} /> : null;
};

export default LinkedStall;
