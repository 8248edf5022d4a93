import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { isLowOnStock } from '../../../../../domain/products.js';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import SectionTitle from '../../../components/SectionTitle';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import Thumb from '../Thumb';
import WithStall from '../WithStall';
import Trade from './Trade';

const LOW_STOCK_SHOWN = 20;

const Summary = ({ navigation }) => {
  const { t } = useTranslation();
  return (
    <WithStall>
      {({ products }) => {
        const low = products.filter(isLowOnStock).sort((a, b) => a.stock - b.stock);
        return (
          <Screen title={t('myStall.summary.title')}>
            <ScrollView contentContainerClassName="pb-4">
              <Trade products={products} />
              <SectionTitle title={t('myStall.summary.lowStock')} />
              {low.slice(0, LOW_STOCK_SHOWN).map((product) => (
                <Row
                  key={product.id}
                  start={<Thumb product={product} className="h-11 w-11" />}
                  title={product.title}
                  end={
                    <View>
                      <Tag
                        tone={product.stock ? 'warning' : 'error'}
                        label={product.stock ? t('myStall.inStock', { count: product.stock }) : t('myStall.soldOut')}
                      />
                    </View>
                  }
                  onPress={() => navigation.navigate('ProductEditor', { productId: product.id })}
                />
              ))}
              <Text color="secondary" className="px-4">
                {low.length === 0 && t('myStall.summary.nothingLow')}
                {low.length > LOW_STOCK_SHOWN && t('myStall.summary.moreLow', { count: low.length - LOW_STOCK_SHOWN })}
              </Text>
            </ScrollView>
          </Screen>
        );
      }}
    </WithStall>
  );
};

export default Summary;
