import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH } from '../helpers/tokens';
import AppModal from './AppModal';
import IconButton from './IconButton';
import KeyboardRoom from './KeyboardRoom';
import Rise from './Rise';
import Text from './Text';

/** What Sheet and the dialogs are both drawn in. `above` goes over it, inside the same modal. */
const SheetFrame = ({ visible = true, onClose, title, footer, flush, tall, above, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <AppModal transparent aria-label={title} onRequestClose={onClose}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-black/50" />
      <KeyboardRoom>
        <View
          pointerEvents="box-none"
          className="flex-1 items-center justify-end"
          style={{ paddingTop: insets.top + 32 }}
        >
          <Rise
            onDragDown={onClose}
            style={{ width: '100%', maxWidth: COLUMN_WIDTH, flexShrink: 1, flexGrow: tall ? 1 : 0 }}
          >
            {(handle) => (
              <View className="shrink grow rounded-t-sheet bg-surface" style={{ paddingBottom: insets.bottom }}>
                <View {...handle}>
                  <View className="my-2 h-1 w-10 self-center rounded-full bg-field-border" />
                  {Boolean(title) && (
                    <View className="flex-row items-center pe-1 ps-4">
                      <Text variant="header" role="heading" className="flex-1 py-1">
                        {title}
                      </Text>
                      <IconButton icon="close" color="secondary" label={t('common.close')} onPress={onClose} />
                    </View>
                  )}
                </View>
                {tall ? (
                  <View className="flex-1">{children}</View>
                ) : (
                  <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerClassName={clsx(flush ? 'pb-2' : 'gap-4 px-4 pb-4 pt-2')}
                  >
                    {children}
                  </ScrollView>
                )}
                {Boolean(footer) && <View className="gap-2 px-4 pb-4 pt-2">{footer}</View>}
              </View>
            )}
          </Rise>
        </View>
      </KeyboardRoom>
      {above}
    </AppModal>
  );
};

export default SheetFrame;
