import { billing, billingErrors } from './billing';
import { company, companyErrors } from './company';
import { contracts, contractsErrors } from './contracts';
import { crm, crmErrors } from './crm';
import { imports, importsErrors } from './imports';
import { messaging, messagingErrors } from './messaging';
import { portal, portalErrors } from './portal';
import { prices, pricesErrors } from './prices';
import { quotations, quotationsErrors } from './quotations';
import { reports, reportsErrors } from './reports';
import { session, sessionErrors } from './session';
import { shipments, shipmentsErrors } from './shipments';
import { team, teamErrors } from './team';
import { common, commonErrors, validation } from './common';
import { dashboard } from './dashboard';
import { files } from './files';
import { trade } from './trade';
import { navigation } from './navigation';
import { offline } from './offline';

export const en = {
  common,
  validation,
  navigation,
  dashboard,
  offline,
  files,
  trade,
  billing,
  company,
  contracts,
  crm,
  imports,
  messaging,
  portal,
  prices,
  quotations,
  reports,
  session,
  shipments,
  team,
  errors: {
    ...commonErrors,
    ...billingErrors,
    ...companyErrors,
    ...contractsErrors,
    ...crmErrors,
    ...importsErrors,
    ...messagingErrors,
    ...portalErrors,
    ...pricesErrors,
    ...quotationsErrors,
    ...reportsErrors,
    ...sessionErrors,
    ...shipmentsErrors,
    ...teamErrors,
  },
};
