import { cancelContract } from './cancelContract';
import { closeContractShort } from './closeContractShort';
import { createContract } from './createContract';
import { updateContract } from './updateContract';

export const contractsHandlers = {
  cancelContract,
  closeContractShort,
  createContract,
  updateContract,
};
