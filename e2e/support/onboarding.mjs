/** Steps through first launch on `phone` and enters `displayName`. */
export async function completeOnboarding(phone, displayName) {
  const pressButton = (key) => phone.getButton(phone.t(`account:onboarding.${key}`)).click();
  await pressButton('welcome.start');
  await pressButton('next');
  await phone.page.getByRole('textbox').fill(displayName);
  await pressButton('next');
  await pressButton('finish');
}
