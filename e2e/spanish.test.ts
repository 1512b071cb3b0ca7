import { describe, expect, test } from 'vitest';
import { useStage } from './support/stage.ts';

const SPANISH_TABS = ['Bandeja', 'Panel', 'Equipo', 'Canales', 'Ajustes'];

describe('Spanish', () => {
  const stage = useStage();

  test('a Spanish phone starts in Spanish, errors included, and it becomes the new person’s language', async () => {
    const phone = await stage.newPhone({ locale: 'es-MX' });
    await phone.field('Correo').fill('lucia@tienda.example');
    await phone.button('Continuar').click();
    await phone.field('Código').fill('111111');
    await phone.button('Iniciar sesión').click();
    await phone.text('Código no válido').waitFor();
    await phone.field('Código').fill('000000');
    await phone.button('Iniciar sesión').click();
    await phone.field('Nombre de la empresa').fill('Roble y Fresno');
    await phone.button('Crear empresa').click();

    await phone.text('Aún no hay canales').waitFor();
    expect(await phone.tabNames()).toEqual(SPANISH_TABS);
    const lucia = await stage.server.signIn('lucia@tienda.example');
    expect((await lucia.get('/me')).user.language).toBe('es');
  });

  test('a phone in a language that the app lacks starts in English', async () => {
    const phone = await stage.newPhone({ locale: 'de-DE' });
    await phone.field('Email').waitFor();
    expect(await phone.page.locator('html').getAttribute('lang')).toBe('en');
  });

  test('choosing it in Settings changes every tab at once, and outlasts a restart', async () => {
    await stage.company.client('Maria', { at: Date.now() - 5 * 60_000 });
    const phone = await stage.phoneOf(stage.company.head);
    await phone.openTab('Settings');
    await phone.button(/^Language/).click();
    await phone.radio('Español').click();

    const expected = [
      'Sin responder · 5 min',
      'Espera más larga',
      'Dirección de ventas · En activo',
      'Último evento',
      'Cerrar sesión',
    ];
    for (const [index, tab] of SPANISH_TABS.entries()) {
      await phone.openTab(tab);
      await phone.text(expected[index]).first().waitFor();
    }
    await phone.page.reload();
    await expect.poll(phone.tabNames).toEqual(SPANISH_TABS);
    expect(await phone.page.locator('html').getAttribute('lang')).toBe('es');
  });
});
