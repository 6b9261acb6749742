import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/theme';
import { useSheetState } from '../../hooks/useSheetState';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import type { IconName } from '../ui/Icon';
import IconButton from '../ui/IconButton';
import IconCircle from '../ui/IconCircle';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';

type Props = {
  title: string;
  topics: { icon: IconName; tone: Tone; title: string; text: string }[];
};

/** A header button whose sheet explains how a report is calculated. */
export default function GuideButton({ title, topics }: Props): ReactElement {
  const sheet = useSheetState();
  return (
    <>
      <IconButton icon="help-circle-outline" label={title} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title={title} onClose={sheet.close}>
          <Column gap="lg">
            {topics.map((topic) => (
              <Row key={topic.title} gap="md" style={styles.topic}>
                <IconCircle icon={topic.icon} tone={topic.tone} />
                <Column isFlexible>
                  <AppText variant="bodyStrong">{topic.title}</AppText>
                  <AppText variant="caption" color="muted">
                    {topic.text}
                  </AppText>
                </Column>
              </Row>
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ topic: { alignItems: 'flex-start' } });
