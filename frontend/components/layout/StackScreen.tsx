import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { goBack } from '../../utils/navigation';
import ConnectionBanner from '../offline/ConnectionBanner';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import ScreenFrame, { type ScreenContentProps } from './ScreenFrame';

type Props = ScreenContentProps & { title: string; headerActions?: ReactNode };

export default function StackScreen({
  title,
  headerActions,
  ...contentProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const header = (
    <>
      <ConnectionBanner />
      <Row>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
        <AppText
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        <Row style={styles.actions}>{headerActions}</Row>
      </Row>
    </>
  );
  return <ScreenFrame {...contentProps} header={header} bottomInset={useSafeAreaInsets().bottom} />;
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  actions: { minWidth: MIN_TOUCH_SIZE },
});
