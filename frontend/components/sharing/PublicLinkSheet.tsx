import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { QueryState } from '../../hooks/data/queryState';
import { useAction } from '../../hooks/useAction';
import { shareOnLinkedIn } from '../../services/linkSharing';
import QueryView from '../data/QueryView';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';
import ShareLinkPanel from './ShareLinkPanel';

type Props = {
  title: string;
  subject: string;
  link: QueryState<{ url: string }>;
  buildMessage(url: string): string;
  onEmail(message: string): unknown;
  onClose(): void;
};

/** Shares a page that anyone may open. */
export default function PublicLinkSheet({
  title,
  subject,
  link,
  buildMessage,
  onEmail,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const openPageAction = useAction((url: string) => Linking.openURL(url));

  function handleEmail(url: string): unknown {
    onClose();
    return onEmail(buildMessage(url));
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <QueryView query={link} isCompact>
        {({ url }) => (
          <>
            <ShareLinkPanel
              subject={subject}
              message={buildMessage(url)}
              url={url}
              extraShortcuts={[
                {
                  label: t('portal.share.linkedIn'),
                  icon: 'logo-linkedin',
                  tone: 'info',
                  onPress: () => shareOnLinkedIn(url),
                },
                {
                  label: t('common.email'),
                  icon: 'mail-outline',
                  tone: 'violet',
                  onPress: () => handleEmail(url),
                },
              ]}
            />
            <Button
              label={t('portal.share.openPage')}
              variant="text"
              isCompact
              onPress={() => openPageAction.run(url)}
            />
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
