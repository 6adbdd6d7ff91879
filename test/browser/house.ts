/** Types into the last row of a kind on the Measure screen. */
export async function fillRow(app, kind, ...texts) {
  const fields = app.id(`${kind}-row`).last().getByRole('textbox');
  for (const [index, text] of texts.entries()) await fields.nth(index).fill(text);
}

async function addRow(app, template, ...texts) {
  await app.tap(`add-${template}`);
  await fillRow(app, ['door', 'window'].includes(template) ? 'opening' : template, ...texts);
}

async function measure(app, productId) {
  const line = await app.add(productId);
  await line.getByTestId('measure').click();
  return line;
}

/** A 10 by 8 m house: outer walls, plinth, partitions and pillars. */
export async function enterHouse(app) {
  await measure(app, 'wall-20');
  await fillRow(app, 'wall', '10', '2,8', '2');
  await addRow(app, 'wall', '8', '2.8', '2');
  await addRow(app, 'gable', '8', '2,5', '2');
  await addRow(app, 'door', '1');
  await addRow(app, 'door');
  await addRow(app, 'window', '1,2', '1,4', '6');
  await app.tap('use-area', 'waste', 'waste-5', 'line-menu', 'edit-note');
  await app.id('note').fill('Exterior');
  await app.tap('confirm');

  await measure(app, 'foundation-30');
  await fillRow(app, 'wall', '36', '0,6');
  await app.tap('use-area');

  const partitions = await measure(app, 'partition-10');
  await fillRow(app, 'wall', '20', '2,8');
  await addRow(app, 'door', '0,8', '2,1', '4');
  await app.tap('use-area');
  await partitions.getByTestId('waste').click();
  await app.tap('waste-5');

  await measure(app, 'pillar-30');
  await fillRow(app, 'pillar', '16', '2');
  await app.tap('use-area');
}
