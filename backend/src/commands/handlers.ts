import type {
  CommandName,
  CommandResult,
  Commands,
  ParsedInput,
} from '@tonnebook/shared/commands/index';
import type { MemberContext, PublicContext, UserContext } from '../services/context';
import { billingHandlers } from './billing';
import { companyHandlers } from './company';
import { contractsHandlers } from './contracts';
import { crmHandlers } from './crm';
import { importsHandlers } from './imports';
import { messagingHandlers } from './messaging';
import { portalHandlers } from './portal';
import { pricesHandlers } from './prices';
import { quotationsHandlers } from './quotations';
import { reportsHandlers } from './reports';
import { sessionHandlers } from './session';
import { shipmentsHandlers } from './shipments';
import { teamHandlers } from './team';

type CommandContext<Access> = Access extends 'public'
  ? PublicContext
  : Access extends 'authenticated'
    ? UserContext
    : MemberContext;

type CommandHandlers = {
  [Name in CommandName]: (
    context: CommandContext<Commands[Name]['access']>,
    input: ParsedInput<Name>,
  ) => Promise<CommandResult<Name>>;
};

export const HANDLERS: CommandHandlers = {
  ...billingHandlers,
  ...companyHandlers,
  ...contractsHandlers,
  ...crmHandlers,
  ...importsHandlers,
  ...messagingHandlers,
  ...portalHandlers,
  ...pricesHandlers,
  ...quotationsHandlers,
  ...reportsHandlers,
  ...sessionHandlers,
  ...shipmentsHandlers,
  ...teamHandlers,
};
