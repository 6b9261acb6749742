import { DAY_MS, HOUR_MS } from '@tonnebook/shared/dates';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { buildMember } from '../../support/builders';
import { advanceTime, pressButton, renderApp } from '../../support/renderApp';
import { buildCustomer, buildTask } from './support';

describe('customers', () => {
  it('takes the KYC filter from a link', async () => {
    const customers = [
      buildCustomer({ company: 'Öz Metal', kycStatus: 'Submitted' }),
      buildCustomer(),
    ];

    await renderApp('/customers?kycStatus=Submitted', { records: { customers } });

    expect(await screen.findByText('Öz Metal')).toBeOnTheScreen();
    expect(screen.queryByText('Mundra Alloys')).toBeNull();
  });

  it("shows a customer's company data", async () => {
    const customer = buildCustomer({ address: 'Plot 14, GIDC' });

    await renderApp(`/customers/${customer.id}`, { records: { customers: [customer] } });

    expect(await screen.findByText('Plot 14, GIDC')).toBeOnTheScreen();
  });

  it('opens the existing customer from the duplicate warning', async () => {
    const customer = buildCustomer();
    const findDuplicateBuyers = () => ({
      matches: [{ ...customer, type: 'Customer' }],
      hasHiddenMatch: false,
    });
    await renderApp('/customers/new', {
      records: { customers: [customer] },
      commands: { findDuplicateBuyers },
    });

    fireEvent.changeText(await screen.findByLabelText('Company'), 'mundra alloys');
    await screen.findByText('Mundra Alloys is already a customer.');
    await pressButton('Open');

    expect(screen).toHavePathname(`/customers/${customer.id}`);
  });

  it("edits another member's customer by command", async () => {
    const updateCustomer = jest.fn(() => null);
    const customer = buildCustomer({ ownerId: 'user-2' });
    await renderApp(`/customers/${customer.id}/edit`, {
      records: { customers: [customer] },
      commands: { updateCustomer },
    });

    fireEvent.changeText(await screen.findByLabelText('Address'), 'Plot 14');
    await pressButton('Save customer');

    await screen.findByText('Customer saved');
    expect(updateCustomer.mock.calls[0][0]).toEqual({
      customerId: customer.id,
      version: 1,
      changes: { address: 'Plot 14' },
    });
  });
});

describe('tasks', () => {
  it.each([
    ['Overdue', 'Task A'],
    ['Upcoming', 'Task B'],
    ['Done', 'Task C'],
  ])('lists only its own tasks under %s', async (view, expectedTitle) => {
    const tasks = [
      buildTask({ title: 'Task A', dueAt: Date.now() - DAY_MS }),
      buildTask({ title: 'Task B' }),
      buildTask({ title: 'Task C', done: true, completedAt: Date.now() }),
    ];
    await renderApp('/tasks', { records: { tasks } });

    fireEvent.press(await screen.findByRole('radio', { name: view }));
    await advanceTime();

    expect(screen.getByText(/^Task [ABC]$/)).toHaveTextContent(expectedTitle);
  });

  it('snoozes a future task from its due time, not from now', async () => {
    const task = buildTask();
    const { database } = await renderApp(`/tasks/${task.id}`, { records: { tasks: [task] } });

    await pressButton('Snooze');
    await pressButton(/1 hour/);

    expect(database.committedWrites.map((write) => write.fields)).toEqual([
      { dueAt: task.dueAt + HOUR_MS, isReminderPending: true },
    ]);
  });

  it('keeps the due time when only the title is edited', async () => {
    const task = buildTask({ isReminderPending: false });
    const { database } = await renderApp(`/tasks/${task.id}`, { records: { tasks: [task] } });

    await pressButton('More actions');
    await pressButton('Edit task');
    fireEvent.changeText(screen.getByLabelText('What needs doing'), 'Call again');
    await pressButton('Save task');

    await screen.findByText('Task saved');
    expect(database.committedWrites.map((write) => write.fields)).toEqual([
      { title: 'Call again' },
    ]);
  });

  it("undoes the completion of another member's task from its next version", async () => {
    const updateTask = jest.fn(() => null);
    const task = buildTask({ assigneeId: 'user-2' });
    await renderApp(`/tasks/${task.id}`, {
      records: { tasks: [task], members: [buildMember({ id: 'user-2' })] },
      commands: { updateTask },
    });

    await pressButton('Mark as done');
    await pressButton('Undo');

    expect(updateTask.mock.calls.map(([input]) => input)).toMatchObject([
      { version: 1, changes: { done: true } },
      { version: 2, changes: { done: false } },
    ]);
  });

  it('lists a task that was added offline, and sends it on reconnection', async () => {
    const { database, network } = await renderApp('/tasks', {
      isConnected: false,
      records: { tasks: [buildTask()] },
    });

    await pressButton('Add task');
    fireEvent.changeText(screen.getByLabelText('What needs doing'), 'Send yard photos');
    await pressButton('Save task');
    expect(await screen.findByRole('checkbox', { name: 'Send yard photos' })).toBeOnTheScreen();
    expect(database.committedWrites).toEqual([]);
    act(() => network.setConnected(true));
    await advanceTime(1000);

    expect(database.committedWrites).toMatchObject([
      { fields: { title: 'Send yard photos', isReminderPending: true } },
    ]);
  });
});

describe('grade catalogue', () => {
  it('finds a grade by its alias', async () => {
    await renderApp('/grades');

    fireEvent.changeText(await screen.findByLabelText('Search grade or alias'), 'ubc');

    expect(await screen.findByText('Taldon')).toBeOnTheScreen();
    expect(screen.queryByText('Barley')).toBeNull();
  });

  it('shows a Trader the details of a grade without a form', async () => {
    await renderApp('/grades', { member: { role: 'Trader' } });

    await pressButton(/Barley/);

    expect(screen.getByText('740400')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save grade' })).toBeNull();
  });
});
