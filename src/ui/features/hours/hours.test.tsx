import { screen } from '@testing-library/react-native';

import { buildContract, hourEntryFixture } from '@dev/fakeServer/fixtures/hours';
import { clubFixture, memberFixture } from '@dev/fakeServer/fixtures/session';
import { advanceTimers, enterText, pickDateTime, press, TestApp } from '@dev/testing/TestApp';

async function openMore(contracts = [buildContract()], isAdmin = false) {
  const app = new TestApp({
    member: { isAdmin },
    club: { modules: { ...clubFixture.modules, hours: true } },
  });
  app.server.respond('listContracts', { items: contracts });
  for (const contract of contracts) app.server.respond('getContract', contract);
  await app.launch();
  await press('More');
  return app;
}

async function openOwnContract(contract = buildContract()) {
  const app = await openMore([contract]);
  await press('Hours registration');
  await press(/Trainer MO14-1/);
  return app;
}

describe("a member's contracts", () => {
  it('shows the empty state without a contract', async () => {
    await openMore([]);

    await press('Hours registration');

    expect(await screen.findByText(/Ask a club admin to add your contract/)).toBeVisible();
  });

  it('refers to an admin for a missing document', async () => {
    await openOwnContract(buildContract({ document: null }));

    expect(await screen.findByText('A club admin can add the signed contract.')).toBeVisible();
  });

  it('offers an admin the form for a missing document', async () => {
    await openMore([buildContract({ document: null })], true);
    await press('Hours registration');
    await press(/Trainer MO14-1/);

    await press(/Add the signed contract/);

    expect(screen.getByRole('heading', { name: 'Edit contract' })).toBeOnTheScreen();
  });

  it("compares each week with the contract's hours", async () => {
    await openOwnContract();

    expect(await screen.findByRole('heading', { name: 'Week 10' })).toBeVisible();
    expect(screen.getByText('7.5 of 6 h')).toBeVisible();
    expect(screen.getByText('1.5 h extra')).toBeVisible();
  });

  it('shows no overtime when `hoursPerWeek` is 0', async () => {
    await openOwnContract(buildContract({ hoursPerWeek: 0 }));

    expect(await screen.findByText('Total')).toBeVisible();
    expect(screen.queryByText(/extra/)).toBeNull();
  });

  it('compares a week with its own `hoursPerWeek`', async () => {
    const items = buildContract().items.map(week => ({ ...week, hoursPerWeek: 4 }));

    await openOwnContract(buildContract({ items }));

    expect(await screen.findByText('3.5 h extra')).toBeVisible();
  });

  it('shows the total of each month', async () => {
    const months = [3, 2, 1].map(month => ({ month: `2027-0${month}`, totalHours: 10 * month }));
    await openOwnContract(buildContract({ months }));

    await press('Earlier months');

    expect(screen.getAllByText(/^[123]0 h$/)).toHaveLength(3);
  });

  it('opens the document in the app', async () => {
    await openOwnContract();

    await press(/Agreement.pdf/);

    expect(await screen.findByText(/\/files\/agreement\/viewer/)).toBeVisible();
  });
});

describe('hour entries', () => {
  it('sends "1,5" as 1.5 hours on the picked date', async () => {
    const { server } = await openOwnContract();

    await press('Add hours');
    await pickDateTime(/^Date/, '2027-03-10');
    await enterText('Hours', '1,5');
    await press('Save');

    expect(server.getRequests('createHourEntry')).toMatchObject([
      { body: { date: '2027-03-10', hours: 1.5 } },
    ]);
  });

  it.each([
    ['25', 'Enter at most 24.'],
    ['1:30', 'Enter a number like 1.5.'],
  ])('rejects "%s" hours', async (text, expectedError) => {
    await openOwnContract();

    await press('Add hours');
    await enterText('Hours', text);
    await press('Save');

    expect(screen.getByText(expectedError)).toBeVisible();
  });

  it('retries a failed save with the same id and values', async () => {
    const { server } = await openOwnContract();
    server.fail('createHourEntry', 'internal');
    await press('Add hours');
    await enterText('Hours', '2');
    await press('Save');

    await press('Save');

    const [firstRequest, secondRequest] = server.getRequests('createHourEntry');
    expect(secondRequest?.body).toEqual({ ...firstRequest?.body, hours: 2 });
  });

  it('edits an entry', async () => {
    const { server } = await openOwnContract();

    await press(/Youth clinic/);
    await enterText('Hours', '6');
    await press('Save');

    expect(server.getRequests('updateHourEntry')).toMatchObject([
      {
        params: { id: hourEntryFixture.id },
        body: { hours: 6 },
      },
    ]);
  });

  it('deletes an entry after a confirmation', async () => {
    const { server, services } = await openOwnContract();

    await press(/Youth clinic/);
    await press('Delete these hours');

    expect(services.dialogs.confirmations).toHaveLength(1);
    expect(server.getRequests('deleteHourEntry')).toMatchObject([
      { params: { id: hourEntryFixture.id } },
    ]);
  });
});

describe("the club's contracts", () => {
  async function openAllContracts(contract = buildContract({ canLogHours: false })) {
    const app = await openMore([contract], true);
    app.server.respond('getAdminOverview', {
      remainingSteps: [],
      teamCount: 1,
      memberCount: 1,
      locationCount: 1,
    });
    await press('Admin');
    await press('Contracts');
    return app;
  }

  async function pressContractAction(name: string) {
    await press(/Trainer MO14-1/);
    await press('More actions');
    await press(name);
  }

  it('shows no entry controls when `canLogHours` is false', async () => {
    await openAllContracts();

    await press(/Trainer MO14-1/);

    expect(await screen.findByText('Youth clinic')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Add hours|Youth clinic/ })).toBeNull();
  });

  it("opens the signed link of a month's export", async () => {
    const { server, services } = await openAllContracts();
    server.respond('createHoursExportLink', ({ body }) => ({
      url: `/signed?month=${body.month}`,
      expiresAt: '2027-03-11T12:05:00Z',
    }));

    await press(/Export a month/);
    await press('Month: March 2027');
    await press('February 2027', 'radio');
    await press('Download');

    expect(services.linkOpener.openedUrls).toEqual(['https://stickside.test/signed?month=2027-02']);
  });

  it('creates a contract', async () => {
    const { server } = await openAllContracts();
    server.respond('listMembers', { items: [{ ...memberFixture, teams: [] }] });

    await press('Add a contract');
    await press(/^Member:/);
    await press(/Sanne Visser/, 'radio');
    await enterText('Position', 'Bar');
    await enterText('Hours a week', '7,5');
    await press('Save');

    expect(server.getRequests('createContract')).toMatchObject([
      { body: { memberId: memberFixture.id, title: 'Bar', hoursPerWeek: 7.5 } },
    ]);
  });

  it('keeps the document of an edited contract', async () => {
    const contract = buildContract();
    const { server } = await openAllContracts(contract);

    await pressContractAction('Edit contract');
    await enterText('Hours a week', '8');
    await press('Save');

    expect(server.getRequests('updateContract')[0]?.body).toEqual({ hoursPerWeek: 8 });
  });

  it('returns to the list after deleting a contract', async () => {
    const { server } = await openAllContracts(buildContract({ hasHours: false, items: [] }));
    server.respond('deleteContract', undefined);
    server.respond('listContracts', { items: [] });

    await pressContractAction('Delete contract');

    expect(await screen.findByText('No contracts yet')).toBeVisible();
  });

  it('stays on the list when a deletion succeeds after the user went back', async () => {
    const responseDelayMs = 1_000;
    const { server } = await openAllContracts(buildContract({ hasHours: false, items: [] }));
    server.respond('deleteContract', async () => {
      await new Promise<void>(resolve => setTimeout(resolve, responseDelayMs));
      return undefined;
    });
    server.respond('listContracts', { items: [] });
    await pressContractAction('Delete contract');
    await press('Back');

    await advanceTimers(responseDelayMs);

    expect(screen.getByText('No contracts yet')).toBeVisible();
  });

  it('shows an error instead of deleting when `hasHours` is true', async () => {
    const { server } = await openAllContracts();

    await pressContractAction('Delete contract');

    expect(screen.getByRole('alert')).toHaveTextContent(/has registered hours/);
    expect(server.getRequests('deleteContract')).toEqual([]);
  });
});
