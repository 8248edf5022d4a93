import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Row from '../../components/Row';
import Tag from '../../components/Tag';

// A role comes with the first stall, farm or service, so each row leads to making one, and then to running it.
const ROLES = {
  seller: { icon: 'storefront-outline', start: ['MyStall'], run: ['MyStall'] },
  farmer: { icon: 'leaf-outline', start: ['FarmEditor', { id: 'new' }], run: ['MyFarms'] },
  provider: { icon: 'construct-outline', start: ['ServiceEditor', { id: 'new' }], run: ['ProviderConsole'] },
};

const Roles = ({ me }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return Object.entries(ROLES).map(([role, ways]) => {
    const way = me.roles.includes(role) ? 'run' : 'start';
    return (
      <Row
        key={role}
        icon={ways.icon}
        title={t(`profile.roles.${role}.${way}`)}
        label={t(`profile.roles.${role}.${way}`)}
        end={
          way === 'run' ? (
            <Tag tone="tint" label={t(`profile.roles.${role}.name`)} className="self-center" />
          ) : undefined
        }
        onPress={() => navigation.navigate(...ways[way])}
      />
    );
  });
};

export default Roles;
