import { View } from 'react-native';
import Picture from '../Picture';

/** A photo fills its box. A drawn stand-in is transparent, so it sits in the middle with room around it. */
const ProductPicture = ({ url, className, style, ...picture }) =>
  url?.startsWith('/pictures/produce/') ? (
    <View className={`items-center justify-center overflow-hidden bg-quiet ${className}`} style={style}>
      <Picture url={url} contentFit="contain" className="h-3/4 max-h-40 w-3/4" {...picture} />
    </View>
  ) : (
    <Picture url={url} icon="pricetag-outline" className={className} style={style} {...picture} />
  );

export default ProductPicture;
