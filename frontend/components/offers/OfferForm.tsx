import { findNearestPort } from '@tonnebook/shared/portal/nearestPort';
import { offerInputSchema, type OfferInput } from '@tonnebook/shared/portal/offers';
import type { MaterialOffer } from '@tonnebook/shared/records/offer';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useQueuedForm } from '../../hooks/forms/useQueuedForm';
import { useOfferWrites } from '../../hooks/useOffers';
import { useRecentChoices } from '../../hooks/useRecentChoices';
import { goBack } from '../../utils/navigation';
import LocationButton from '../crm/LocationButton';
import DecimalField from '../form/DecimalField';
import FieldRow from '../form/FieldRow';
import FormScreen from '../form/FormScreen';
import { CURRENCY_OPTIONS } from '../form/referenceOptions';
import SelectField from '../form/SelectField';
import TextField from '../form/TextField';
import GradeField from '../grades/GradeField';
import IncotermField from '../trade/IncotermField';
import PortField from '../trade/PortField';
import SectionTitle from '../ui/SectionTitle';
import PhotosField from './PhotosField';
import VisibilitySwitch from './VisibilitySwitch';

const EMPTY_OFFER: OfferInput = {
  title: '',
  description: '',
  grade: '',
  tonnes: '',
  port: '',
  incoterm: '',
  price: '',
  currency: 'USD',
  photos: [],
  contactPhone: '',
  isPublic: false,
};

type Props = { offer?: MaterialOffer };

export default function OfferForm({ offer }: Props): ReactElement {
  const { t } = useTranslation();
  const { buildCreateWrite, buildUpdateWrite } = useOfferWrites();
  const recentPhones = useRecentChoices('offerContactPhone');
  const form = useQueuedForm({
    draftKey: `offer:${offer?.id ?? 'new'}`,
    schema: offerInputSchema,
    defaultValues: offer
      ? { ...offer, price: offer.price ?? '' }
      : { ...EMPTY_OFFER, contactPhone: recentPhones.recentValues[0] ?? '' },
    version: offer?.version,
    buildWrite({ values, changes, newRecordId, version }) {
      if (offer) return buildUpdateWrite(offer, changes, version);
      recentPhones.rememberValue(values.contactPhone);
      return buildCreateWrite(newRecordId, values);
    },
    successMessage: t('portal.offer.saved'),
    onSaved: ({ recordId }) => (offer ? goBack() : router.replace(`/offers/${recordId}`)),
  });
  const { control, methods } = form;

  return (
    <FormScreen
      title={t(offer ? 'portal.offer.edit' : 'portal.offer.new')}
      form={form}
      submitLabel={t('portal.offer.save')}
    >
      <PhotosField control={control} />
      <TextField
        control={control}
        name="title"
        label={t('portal.offer.fields.title')}
        placeholder={t('portal.offer.hints.title')}
      />
      <FieldRow>
        <GradeField control={control} name="grade" label={t('portal.offer.fields.grade')} />
        <DecimalField
          control={control}
          name="tonnes"
          kind="quantity"
          label={t('portal.offer.fields.tonnes')}
          unit={t('portal.offer.units.tonnes')}
        />
      </FieldRow>
      <TextField
        control={control}
        name="description"
        label={t('portal.offer.fields.description')}
        placeholder={t('portal.offer.hints.description')}
        multiline
      />

      <SectionTitle title={t('portal.offer.sections.terms')} />
      <PortField control={control} name="port" label={t('portal.offer.fields.port')} />
      <LocationButton
        onLocated={(coordinates) =>
          methods.setValue('port', findNearestPort(coordinates).name, { shouldValidate: true })
        }
      />
      <IncotermField control={control} name="incoterm" isOptional />
      <FieldRow>
        <DecimalField
          control={control}
          name="price"
          kind="money"
          label={t('portal.offer.fields.price')}
          placeholder={t('portal.offer.hints.price')}
          unit={t('portal.offer.units.price')}
        />
        <SelectField
          control={control}
          name="currency"
          label={t('common.currency')}
          options={CURRENCY_OPTIONS}
          pickerName="currency"
        />
      </FieldRow>

      <SectionTitle title={t('portal.offer.sections.publicPage')} />
      <Controller
        control={control}
        name="isPublic"
        render={({ field }) => (
          <VisibilitySwitch isPublic={field.value} onChange={field.onChange} />
        )}
      />
      <TextField
        control={control}
        name="contactPhone"
        kind="phone"
        autoComplete="tel"
        label={t('portal.offer.fields.contactPhone')}
        hint={t('portal.offer.hints.contactPhone')}
      />
    </FormScreen>
  );
}
