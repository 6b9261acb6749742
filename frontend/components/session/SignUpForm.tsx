import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useSessionController } from '../../contexts/SessionContext';
import { useAppForm } from '../../hooks/forms/useAppForm';
import { getDeviceCurrency, getDeviceTimeZone } from '../../services/deviceLocale';
import { signUpCompany, signUpSchema, type PendingSignUp } from '../../services/session/accounts';
import NewPasswordField from '../account/NewPasswordField';
import FieldRow from '../form/FieldRow';
import { CURRENCY_OPTIONS, listTimeZoneOptions } from '../form/referenceOptions';
import SelectField from '../form/SelectField';
import SubmitSection from '../form/SubmitSection';
import TextField from '../form/TextField';
import Button from '../ui/Button';
import Notice from '../ui/Notice';
import AuthScreen from './AuthScreen';

type Props = {
  /** The known input of a sign-up whose account exists and whose company does not. */
  resumedValues: Partial<PendingSignUp> | null;
};

export default function SignUpForm({ resumedValues }: Props): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const controller = useSessionController();
  const timeZoneOptions = useMemo(() => listTimeZoneOptions(getDeviceTimeZone()), []);
  const form = useAppForm({
    schema: signUpSchema,
    defaultValues: {
      userName: '',
      companyName: '',
      email: '',
      password: '',
      baseCurrency: getDeviceCurrency(),
      timeZone: getDeviceTimeZone(),
      ...resumedValues,
    },
    errorFields: { 'email-in-use': 'email' },
    onSubmit: (values) => signUpCompany(services, controller, values),
  });
  const { control } = form;

  return (
    <AuthScreen
      subtitle={t('session.signUp.subtitle')}
      links={
        <>
          <Button
            label={t('session.signUp.signInLink')}
            variant="text"
            isCompact
            onPress={() => router.dismissTo('/sign-in')}
          />
          <Button
            label={t('team.join.link')}
            variant="text"
            isCompact
            onPress={() => router.push('/join')}
          />
        </>
      }
    >
      {resumedValues && <Notice tone="info" message={t('session.signUp.resumeNotice')} />}
      <TextField
        control={control}
        name="userName"
        label={t('session.signUp.userName')}
        icon="person-outline"
        kind="name"
        autoComplete="name"
      />
      <TextField
        control={control}
        name="companyName"
        label={t('session.signUp.companyName')}
        icon="business-outline"
        kind="name"
        autoComplete="organization"
      />
      <FieldRow>
        <SelectField
          control={control}
          name="baseCurrency"
          label={t('common.baseCurrency')}
          options={CURRENCY_OPTIONS}
        />
        <SelectField
          control={control}
          name="timeZone"
          label={t('common.timeZone')}
          options={timeZoneOptions}
        />
      </FieldRow>
      <TextField
        control={control}
        name="email"
        label={t('common.email')}
        icon="mail-outline"
        kind="email"
        autoComplete="email"
      />
      <NewPasswordField form={form} name="password" label={t('common.password')} />
      <SubmitSection form={form} submitLabel={t('session.signUp.submit')} />
    </AuthScreen>
  );
}
