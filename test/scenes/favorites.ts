import { birthdayIn, person } from '../support/people';
import { scene } from '../support/scene';

scene('the sample phone’s people', async (phone, capture) => {
  await phone.open();
  await capture('favorites');
  await phone.page.getByText(/Amara/).click();
  await capture('contact-with-photo');
  await phone.tap(phone.t('common.back'));
  await phone.tab('Groups');
  await capture('groups-with-photos');
});

scene('favorites', async (phone, capture) => {
  await phone.open({
    contacts: [
      person('Ana Ruiz', {
        star: 0,
        email: 'ana@mail.example',
        birthday: birthdayIn(3),
        phones: [
          { label: 'mobile', number: '+34 600 111 222' },
          { label: 'home', number: '+34 910 555 010' },
        ],
      }),
      person('Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz', {
        star: 1,
        email: 'maximiliana.wolfeschlegelsteinhausen@university.example',
      }),
      person('נועה לוי', { star: 2, mobile: '+972 50-555-0134' }),
      person('Grandpa', { star: 3 }),
      ...Array.from({ length: 56 }, (_, index) =>
        person(`Friend ${index + 1}`, {
          star: index + 4,
          mobile: `+1 202 555 01${index + 10}`,
        }),
      ),
    ],
  });
  await capture('favorites-many');
  await phone.page
    .getByTestId('favorite')
    .first()
    .getByRole('button')
    .nth(1)
    .click();
  await capture('favorites-options');
});

scene('first favorite', async (phone, capture) => {
  const { t, tap } = phone;
  await phone.open({
    platform: 'android',
    contacts: [
      person('Ana Ruiz', { mobile: '+34 600 111 222', systemStarred: true }),
      person('Ben Okoro', { email: 'ben@mail.example' }),
    ],
  });
  await phone.tab('Favorites');
  await capture('favorites-empty');
  await tap(t('favorites.choose'));
  await phone.page.getByRole('checkbox', { name: 'Ana Ruiz' }).click();
  await capture('favorites-picker');
  await tap(t('picker.add', { count: 1 }));
  await capture('favorites-one');
});
