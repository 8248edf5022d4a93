import { View } from 'react-native';

const Foot = ({ children }) => <View className="gap-2 border-t border-hairline px-4 py-3">{children}</View>;

export default Foot;
