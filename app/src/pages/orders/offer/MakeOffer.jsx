import { useTranslation } from 'react-i18next';
import Resource from '../../../components/Resource';
import Screen from '../../../components/Screen';
import { useOffer } from '../../../controllers/offers';
import { useResource } from '../../../controllers/queries';
import OfferForm from './OfferForm';

const MakeOffer = () => null;
