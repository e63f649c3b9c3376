import {
  changePin,
  createRecoveryCode,
  createReserve,
  setInitialPin,
} from '../../src/services/reserve/commands';
import { getDashboard } from '../../src/services/reserve/queries';
import { resetPinWithCode } from '../../src/services/reserve/resetPinWithCode';
import { VERIFIED_MANAGER } from '../../src/types/staff';
import { toInstant } from '../../src/utils/dates';
import { expectForbidden, PIN, TestReserve } from '../support/TestReserve';

let reserve;

beforeEach(async () => {
  reserve = await TestReserve.create();
});

function checkPin(pin) {
  return reserve.services.pinGate.checkPin(pin);
}

function getRemainingMs() {
  return reserve.services.pinGate.getRemainingLockoutMs();
}

function enterWrongPins(count) {
  return Promise.all(Array.from({ length: count }, () => checkPin('9999')));
}

async function restartApp() {
  reserve = new TestReserve(reserve.device);
  await reserve.services.storage.open();
}

describe('PIN', () => {
  test('leading zeros are part of the PIN', async () => {
    expect((await checkPin('42')).status).toBe('wrong');
    expect((await checkPin('0042')).status).toBe('accepted');
  });

  test('the same PIN hashes differently in two reserves', async () => {
    const other = await TestReserve.create();
    const query = 'SELECT pinHash FROM reserve';

    expect(other.selectRows(query)).not.toEqual(reserve.selectRows(query));
  });

  test('a changed PIN replaces the old one', async () => {
    await reserve.saveCommand(
      changePin,
      { pin: '135790', repeatedPin: '135790' },
      { actor: VERIFIED_MANAGER },
    );

    expect((await checkPin(PIN)).status).toBe('wrong');
    expect((await checkPin('135790')).status).toBe('accepted');
  });

  test('an unlocked manager must enter the PIN again to change it', async () => {
    await expectForbidden(
      reserve.saveCommand(changePin, { pin: '1357', repeatedPin: '1357' }),
      'pinRequired',
    );
  });

  test.each([
    ['first run', createReserve],
    ['the PIN setup', setInitialPin],
  ])('%s cannot replace an existing PIN', async (_, command) => {
    await expectForbidden(
      reserve.saveCommand(command, {
        name: 'Other',
        pin: '1357',
        repeatedPin: '1357',
      }),
    );
  });
});

describe('lockout', () => {
  test('wrong entries count down to a lockout on the fifth', async () => {
    const checks = await enterWrongPins(5);

    expect(
      checks.map((check) => check.remainingAttempts ?? check.status),
    ).toEqual([4, 3, 2, 1, 'lockedOut']);
  });

  test.each([
    [59_999, 'lockedOut'],
    [60_000, 'accepted'],
  ])('after %d ms the right PIN is %s', async (elapsedMs, status) => {
    await enterWrongPins(5);
    reserve.clock.advance(elapsedMs);

    expect(await checkPin(PIN)).toEqual({ status });
  });

  test('entries during a lockout do not extend it', async () => {
    await enterWrongPins(5);
    reserve.clock.advance(40_000);
    await enterWrongPins(2);

    expect(await getRemainingMs()).toBe(20_000);
  });

  test('a finished lockout allows five new entries', async () => {
    await enterWrongPins(5);
    reserve.clock.advance(60_000);

    expect((await checkPin('9999')).remainingAttempts).toBe(4);
  });

  test('the right PIN resets the count', async () => {
    await enterWrongPins(4);
    await checkPin(PIN);

    expect((await checkPin('9999')).remainingAttempts).toBe(4);
  });

  test('the count survives a restart', async () => {
    await enterWrongPins(4);
    await restartApp();

    expect((await checkPin('9999')).status).toBe('lockedOut');
  });

  test('a restart leaves the remaining time as it is', async () => {
    await enterWrongPins(5);
    reserve.clock.advance(15_000);
    await restartApp();

    expect(await getRemainingMs()).toBe(45_000);
  });

  test.each(['2026-01-04', '2028-01-04'])(
    'setting the clock to %s leaves the remaining time as it is',
    async (date) => {
      await enterWrongPins(5);
      reserve.clock.now = toInstant(date);

      expect(await getRemainingMs()).toBe(60_000);
    },
  );

  test('after a reboot the lockout counts from the boot', async () => {
    reserve.clock.uptimeMs = 30_000;
    await enterWrongPins(5);
    reserve.clock.uptimeMs = 20_000;
    expect(await getRemainingMs()).toBe(40_000);

    reserve.clock.advance(15_000);

    expect(await getRemainingMs()).toBe(25_000);
  });

  test('a finished lockout does not recur when a later boot reaches the same uptime', async () => {
    const { uptimeMs } = reserve.clock;
    await enterWrongPins(5);
    reserve.clock.advance(60_000);
    await getRemainingMs();

    reserve.clock.uptimeMs = uptimeMs + 1000;

    expect(await getRemainingMs()).toBe(0);
  });
});

describe('recovery code', () => {
  function createCode() {
    return reserve.saveCommand(
      createRecoveryCode,
      {},
      { actor: VERIFIED_MANAGER },
    );
  }

  async function submitCode(code) {
    const { status } = await resetPinWithCode(reserve.services, code, '2468');
    return status;
  }

  test('the code resets the PIN', async () => {
    await submitCode(await createCode());

    expect((await checkPin('2468')).status).toBe('accepted');
  });

  test('the code works once', async () => {
    const code = await createCode();

    expect([await submitCode(code), await submitCode(code)]).toEqual([
      'accepted',
      'wrong',
    ]);
  });

  test('the dashboard knows whether an unused code exists', async () => {
    const code = await createCode();
    expect((await reserve.runQuery(getDashboard)).hasRecoveryCode).toBeTruthy();

    await submitCode(code);

    expect((await reserve.runQuery(getDashboard)).hasRecoveryCode).toBeFalsy();
  });

  test('a new code replaces the earlier one', async () => {
    const earlierCode = await createCode();
    await createCode();

    expect(await submitCode(earlierCode)).toBe('wrong');
  });

  test('case, separators and look-alike letters are ignored', async () => {
    const code = await createCode();
    const typedCode = code
      .toLowerCase()
      .replaceAll('-', ' ')
      .replaceAll('0', 'o')
      .replaceAll('1', 'l');

    expect(await submitCode(typedCode)).toBe('accepted');
  });

  test('the code is not stored', async () => {
    const code = await createCode();
    const storedText = JSON.stringify(
      reserve.selectRows('SELECT * FROM reserve'),
    );

    expect(storedText.replaceAll('-', '')).not.toContain(
      code.replaceAll('-', ''),
    );
  });

  test('an empty code does not unlock a reserve that has none', async () => {
    expect(await submitCode('')).toBe('wrong');
    expect((await checkPin(PIN)).status).toBe('accepted');
  });

  test('wrong codes and wrong PINs share one lockout', async () => {
    const code = await createCode();
    await enterWrongPins(4);
    await submitCode('AAAA-AAAA-AAAA');

    expect(await submitCode(code)).toBe('lockedOut');
  });
});
