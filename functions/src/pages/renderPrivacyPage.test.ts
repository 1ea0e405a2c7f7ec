import { renderPrivacyPage } from './renderPrivacyPage';

it("states the operator's details, escaped", () => {
  const { html } = renderPrivacyPage({
    name: 'Tom & Jerry <Ltd>',
    postalAddress: '1 High Street',
    contactEmail: 'privacy@example.com',
  });

  expect(html).toContain('Tom &#38; Jerry &#60;Ltd&#62;, 1 High Street');
  expect(html).toContain('href="mailto:privacy@example.com"');
});
