import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import InvitationCodeForm, {
  type VerifiedInvitation,
} from '../../components/account/InvitationCodeForm';
import JoinForm from '../../components/account/JoinForm';

function JoinSteps({ linkCode }: { linkCode: string }): ReactElement {
  const [invitation, setInvitation] = useState<VerifiedInvitation>();
  if (invitation) return <JoinForm invitation={invitation} />;
  return <InvitationCodeForm linkCode={linkCode} onVerified={setInvitation} />;
}

export default function JoinScreen(): ReactElement {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  // A second link changes the parameter of the mounted screen, and must restart the steps.
  return <JoinSteps key={code} linkCode={code} />;
}
