import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useSaveFile } from '../../hooks/useFiles';
import type { OutputFile } from '../../services/files';
import Button from '../ui/Button';
import Row from '../ui/Row';

type Props = {
  isPdf: boolean;
  /** `undefined` disables the buttons. */
  createFile: (() => OutputFile | Promise<OutputFile>) | undefined;
  onSaved?(): unknown;
  onShared?(): unknown;
  onError?(error: unknown): void;
};

export default function FileButtons({
  isPdf,
  createFile,
  onSaved,
  onShared,
  onError,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const saveFile = useSaveFile();
  const saveAction = useAction(async () => {
    if (!createFile) return;
    await saveFile(await createFile());
    await onSaved?.();
  }, onError);
  const shareAction = useAction(async () => {
    if (!createFile) return;
    await files.shareFile(await createFile());
    await onShared?.();
  }, onError);
  const isDisabled = !createFile || saveAction.isRunning || shareAction.isRunning;

  return (
    <Row isWrapping>
      <View style={styles.button}>
        <Button
          label={t(`files.${isPdf ? 'savePdf' : 'save'}.${files.destination}`)}
          icon="download-outline"
          variant="secondary"
          isDisabled={isDisabled}
          isLoading={saveAction.isRunning}
          onPress={saveAction.run}
        />
      </View>
      <View style={styles.button}>
        <Button
          label={t('files.share')}
          icon="share-outline"
          isDisabled={isDisabled}
          isLoading={shareAction.isRunning}
          onPress={shareAction.run}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
