import { Household } from '@cardlark/dev/world/household';
import { cardNamed } from '@cardlark/dev/world/lookUp';
import { liveScene } from '@cardlark/protocol';

const YEAR_MS = 365 * 24 * 3_600_000;

describe.each(['earlier', 'later'])('two phones offline, the %s editor syncing first', (first) => {
  async function race(earlierEdit, laterEdit) {
    const home = new Household();
    const earlier = await home.addCarer('Mum');
    const later = await home.addCarer('Dad', 'android');
    await earlier.leave();
    await later.leave();
    await earlierEdit(earlier.child, home, earlier);
    await home.world.clock.advance(5000);
    await laterEdit(later.child, home, later);
    for (const carer of first === 'earlier' ? [earlier, later] : [later, earlier])
      await carer.sync();
    await home.world.synced(home.device, earlier.phone, later.phone);

    const told = ({ state }) => state.notices.map(({ name, subject }) => name ?? subject.kind);
    const { library } = home.device.state;
    const active = liveScene(library, library.settings.activeSceneId)?.name;
    return { library, outline: home.outline, active, told: [told(earlier), told(later)], earlier };
  }

  const rename = (label) => (child, home) => child.cards.rename(home.card('Juice'), label);
  const add = (label, scene) => (child, home) =>
    child.scenes.addCards(home.scene(scene), [home.card(label)]);
  const swipe = (scene) => (child, home) => child.scenes.activate(home.scene(scene));
  const removeScene = (scene) => (child, home) => child.scenes.remove(home.scene(scene));
  const removeJuice = (child, home) => child.cards.remove(home.card('Juice'));
  const bedFirst = (child, home) => child.scenes.moveCard(home.scene('Home'), home.card('Bed'), 0);

  test('the later rename wins, and the other is told until the notice is shown', async () => {
    const { outline, told, earlier } = await race(rename('Apple juice'), rename('Orange juice'));
    expect(outline[0]).toBe('Home: Orange juice, Milk, Bed');
    expect(told).toEqual([['Orange juice'], []]);
    await earlier.phone.start();
    expect(earlier.state.notices).toHaveLength(1);
    earlier.child.dismissNotice(earlier.state.notices[0].id);
    await earlier.phone.start();
    await earlier.sync();
    expect(earlier.state.notices).toEqual([]);
  });

  test('a phone that is a year ahead still loses to a later edit', async () => {
    const { outline } = await race((child, home, { phone }) => {
      phone.clock.offsetMs = YEAR_MS;
      rename('Apple juice')(child, home);
    }, rename('Orange juice'));
    expect(outline[0]).toBe('Home: Orange juice, Milk, Bed');
  });

  test('a rename and a new recording both stay', async () => {
    let sound;
    const { library, told } = await race(async (child, home, { phone }) => {
      await child.cards.replaceMedia(
        home.card('Juice'),
        'sound',
        phone.scratch(child, 'sound', Uint8Array.of(1, 2, 3))
      );
      sound = cardNamed(child.store.getState().library, 'Juice').sound;
    }, rename('Orange juice'));
    expect(cardNamed(library, 'Orange juice').sound).toBe(sound);
    expect(told).toEqual([[], []]);
  });

  test('different cards added to one scene both stay', async () => {
    const { outline, told } = await race(add('Milk', 'Transport'), add('Bed', 'Transport'));
    expect(outline[1]).toBe(
      first === 'earlier' ? 'Transport: Bus, Milk, Bed' : 'Transport: Bus, Bed, Milk'
    );
    expect(told).toEqual([[], []]);
  });

  test('a reorder and an added card both stay', async () => {
    const { outline, told } = await race(add('Bus', 'Home'), bedFirst);
    expect(outline[0]).toBe('Home: Bed, Juice, Milk, Bus');
    expect(told).toEqual([[], []]);
  });

  test.each([
    ['fills', add('Milk', 'Transport')],
    ['activates', swipe('Transport')],
  ])('whoever %s a scene that is deleted later is told', async (_, use) => {
    const { outline, active, told } = await race(use, removeScene('Transport'));
    expect(outline).toEqual(['Home: Juice, Milk, Bed', 'School: Juice']);
    expect(active).toBe('Home');
    expect(told).toEqual([['Transport'], []]);
  });

  test('of a delete and a later filling, the one that does not hold is told', async () => {
    const { outline, told } = await race(removeScene('Transport'), add('Milk', 'Transport'));
    expect(outline.includes('Transport: Bus, Milk')).toBe(first === 'later');
    expect(told).toEqual(first === 'later' ? [['Transport'], []] : [[], ['Transport']]);
  });

  test('two scenes named Park both stay, with their cards', async () => {
    const park = (name, label) => (child, home) =>
      child.scenes.addCards(child.scenes.create(name), [home.card(label)]);
    const { outline } = await race(park('Park', 'Milk'), park('park', 'Bus'));
    expect(outline.slice(3)).toEqual(
      first === 'earlier' ? ['Park: Milk', 'park 2: Bus'] : ['park: Bus', 'Park 2: Milk']
    );
  });

  test.each([
    [
      'taking a card out',
      ({ scenes }, home) => scenes.removeCard(home.scene('Home'), home.card('Milk')),
    ],
    [
      'moving a card',
      ({ scenes }, home) => scenes.moveCard(home.scene('Home'), home.card('Milk'), 0),
    ],
    ['moving a scene', ({ scenes }, home) => scenes.move(home.scene('Home'), 1)],
    ['deleting the active scene', removeScene('Home')],
    [
      'moving a card up from its menu',
      ({ scenes }, home) => {
        const move = (to) => scenes.moveCard(home.scene('Home'), home.card('Milk'), to);
        move(0);
        return () => move(1);
      },
    ],
    [
      'ticking a scene',
      (child, home) => {
        add('Milk', 'Transport')(child, home);
        return () => child.scenes.removeCard(home.scene('Transport'), home.card('Milk'));
      },
    ],
  ])('%s, and undoing it, overrules nobody', async (_, slip) => {
    const { outline, active, told } = await race(
      (child, home) => {
        bedFirst(child, home);
        add('Milk', 'Transport')(child, home);
        child.scenes.move(home.scene('School'), 0);
        swipe('School')(child, home);
      },
      (child, home) => {
        const undo = slip(child, home);
        rename('Apple juice')(child, home);
        undo();
      }
    );
    expect(outline).toEqual([
      'School: Apple juice',
      'Home: Bed, Apple juice, Milk',
      'Transport: Bus, Milk',
    ]);
    expect(active).toBe('School');
    expect(told).toEqual([[], []]);
  });

  test('an undone slip overrules nobody, though a card was added in between', async () => {
    const { outline, told } = await race(bedFirst, (child, home) => {
      const undo = child.scenes.removeCard(home.scene('Home'), home.card('Milk'));
      add('Bus', 'Home')(child, home);
      undo();
    });
    expect(outline[0]).toBe('Home: Bed, Juice, Milk, Bus');
    expect(told).toEqual([[], []]);
  });

  test('the later swipe wins', async () => {
    const { active, told } = await race(swipe('Transport'), swipe('School'));
    expect(active).toBe('School');
    expect(told).toEqual([['activeScene'], []]);
  });

  test('a stale reorder does not bring a deleted card back', async () => {
    const { outline, told } = await race(removeJuice, bedFirst);
    expect(outline).toEqual(['Home: Bed, Milk', 'Transport: Bus', 'School:']);
    expect(told).toEqual([[], []]);
  });

  test('a card whose delete loses returns to all of its places', async () => {
    const { outline, told } = await race(removeJuice, rename('Drink'));
    expect(outline).toEqual(['Home: Drink, Milk, Bed', 'Transport: Bus', 'School: Drink']);
    expect(told).toEqual([['Drink'], []]);
  });
});

test("a connected phone sees another's card, and its name, without reconnecting", async () => {
  const home = new Household();
  const mum = await home.addCarer('Mum');
  const dad = await home.addCarer('Dad');
  const links = [...home.world.air.links];
  await dad.makeCard('Ball');
  await home.world.clock.advance(2000);
  expect(mum.child.media.path(cardNamed(mum.state.library, 'Ball').image)).not.toBeNull();
  expect(mum.state.otherCaregivers).toEqual(['Dad']);
  expect(links.map(({ ended }) => ended)).toEqual([false, false]);
});
