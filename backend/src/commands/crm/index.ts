import { convertLead } from './convertLead';
import { createGrade } from './createGrade';
import { createLead } from './createLead';
import { createNote } from './createNote';
import { createTask } from './createTask';
import { deleteCustomer } from './deleteCustomer';
import { deleteLead } from './deleteLead';
import { deleteNote } from './deleteNote';
import { deleteTask } from './deleteTask';
import { findDuplicateBuyers } from './findDuplicateBuyers';
import { reassignBuyers } from './reassignBuyers';
import { reassignMemberWork } from './reassignMemberWork';
import { updateCustomer } from './updateCustomer';
import { updateGrade } from './updateGrade';
import { updateLead } from './updateLead';
import { updateNote } from './updateNote';
import { updateTask } from './updateTask';

export const crmHandlers = {
  convertLead,
  createGrade,
  createLead,
  createNote,
  createTask,
  deleteCustomer,
  deleteLead,
  deleteNote,
  deleteTask,
  findDuplicateBuyers,
  reassignBuyers,
  reassignMemberWork,
  updateCustomer,
  updateGrade,
  updateLead,
  updateNote,
  updateTask,
};
