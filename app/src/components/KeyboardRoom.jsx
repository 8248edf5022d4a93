import { KeyboardAvoidingView, View } from 'react-native';

/**
 * Keeps its content above the keyboard, and otherwise above the home bar's `inset`. Android draws edge to edge and no
 * longer shrinks the window for the keyboard, so it needs the padding as iOS does. `top` is where its parent starts.
 */
const KeyboardRoom = ({ top = 0, inset = 0, children }) => (
  <KeyboardAvoidingView
    pointerEvents="box-none"
    behavior="padding"
    keyboardVerticalOffset={top - inset}
    style={{ flex: 1 }}
  >
    <View pointerEvents="box-none" className="flex-1" style={{ paddingBottom: inset }}>
      {children}
    </View>
  </KeyboardAvoidingView>
);

export default KeyboardRoom;
