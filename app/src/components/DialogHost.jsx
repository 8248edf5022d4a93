import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from './Button';
import { answerDialog, useDialog } from './dialogs';
import Icon from './Icon';
import { useIsTopLayer } from './layers';
import Row from './Row';
import SheetFrame from './SheetFrame';
import Text from './Text';

const DialogHost = ({ layer }) => {
  const { t } = useTranslation();
  const dialog = useDialog((state) => state.dialog);
  if (!useIsTopLayer(layer) || !dialog) return null;
  const dismiss = () => answerDialog();

  if (dialog.Component) return <dialog.Component onAnswer={answerDialog} />;
  if (dialog.items) {
    return (
      <SheetFrame flush title={dialog.title} onClose={dismiss}>
        {dialog.top}
        {dialog.items.map((item) => (
          <Row
            key={item.label}
            icon={item.icon}
            title={item.label}
            subtitle={item.hint}
            destructive={item.destructive}
            end={item.selected ? <Icon name="checkmark" color="primary" /> : null}
            onPress={() => answerDialog(item)}
          />
        ))}
      </SheetFrame>
    );
  }
  return (
    <SheetFrame title={dialog.title} onClose={dismiss}>
      {Boolean(dialog.message) && (
        <Text variant="title" color="body">
          {dialog.message}
        </Text>
      )}
      <View className="gap-2">
        <Button
          title={dialog.action}
          variant={dialog.destructive ? 'danger' : 'primary'}
          onPress={() => answerDialog(true)}
        />
        <Button title={dialog.cancel ?? t('common.cancel')} variant="quiet" onPress={dismiss} />
      </View>
    </SheetFrame>
  );
};

export default DialogHost;
