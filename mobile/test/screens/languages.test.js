import { screen } from '@testing-library/react-native';
import { insertDefect } from '../../../dev/fixtures/defects';
import { launchSignedIn, openTab, pressButton, pressByRole } from '../support/app-driver';
import { insertCompanyWithMember, pool } from '../support/database';
import { createTestDevice } from '../support/device';

const NOW = '2026-10-09T10:00:00+02:00';
const CREATED_AT = '2026-10-05T09:15:00+02:00';

const POLISH_TEXTS_BY_TAB = {
  Zegar: ['Zacznij pracę', /^śr/],
  Godziny: ['Dzień', 'Miesiąc', 'Brak zarejestrowanych godzin.', 'piątek, 9 października'],
  Grafik: ['Teraz w pracy', 'Brak zmian w tym tygodniu.', '5 paź – 11 paź', 'piątek, 9 października'],
  Usterki: ['Moje zgłoszenia', 'Otwarta', '5 paź'],
  Tablica: ['5 paź, 09:15'],
};

async function launchWithDefectAndPost() {
  const { member } = await insertCompanyWithMember();
  await insertDefect(pool, member, { createdAt: CREATED_AT });
  await pool.query(
    `INSERT INTO comments (company_id, author_id, client_id, text, created_at)
     VALUES ($1, $2, gen_random_uuid(), 'Klucze są w sejfie.', $3)`,
    [member.companyId, member.userId, CREATED_AT],
  );
  const device = createTestDevice();
  device.deviceClock.setNow(NOW);
  await launchSignedIn(member, device);
}

test('acceptance check 10: with Polish selected in Settings, each tab has Polish labels and dates', async () => {
  await launchWithDefectAndPost();

  await pressButton('Settings');
  await pressButton('Language');
  await pressByRole('radio', 'Polski');
  await pressButton('Wstecz');

  for (const [tabLabel, expectedTexts] of Object.entries(POLISH_TEXTS_BY_TAB)) {
    await openTab(tabLabel);
    for (const text of expectedTexts) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  }
  expect(screen.getByPlaceholderText('Napisz do zespołu')).toBeOnTheScreen();
});
