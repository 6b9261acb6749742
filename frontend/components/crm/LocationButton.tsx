import { hasErrorCode } from '@tonnebook/shared/errors';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { getErrorMessage } from '../../services/errorMessages';
import { getCurrentCoordinates, type Coordinates } from '../../services/location';
import Button from '../ui/Button';
import Notice from '../ui/Notice';

type Props = { onLocated(coordinates: Coordinates): unknown };

/** "Use my location", for placing below the picker that it fills. It explains a denied permission. */
export default function LocationButton({ onLocated }: Props): ReactElement {
  const { t } = useTranslation();
  const [error, setError] = useState<unknown>();
  const locateAction = useAction(async () => {
    setError(undefined);
    await onLocated(await getCurrentCoordinates());
  }, setError);
  // A browser has no settings screen that a page can open.
  const canOpenSettings = hasErrorCode(error, 'location-denied') && 'openSettings' in Linking;

  return (
    <>
      <View style={styles.button}>
        <Button
          label={t('crm.useLocation')}
          icon="locate-outline"
          variant="text"
          isCompact
          isLoading={locateAction.isRunning}
          onPress={locateAction.run}
        />
      </View>
      {error !== undefined && (
        <Notice
          message={getErrorMessage(error)}
          action={
            canOpenSettings
              ? { label: t('common.openSettings'), onPress: () => Linking.openSettings() }
              : undefined
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', margin: -SPACING.sm } });
