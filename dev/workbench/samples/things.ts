/** For each sample scene, its cards' labels and the names of their Fluent Emoji pictures. */
export const SAMPLE_SCENES: Record<string, Record<string, string>> = {
  Home: {
    Bed: 'bed',
    Teddy: 'teddy-bear',
    Bath: 'bathtub',
    Toilet: 'toilet',
    Toothbrush: 'toothbrush',
    TV: 'television',
    Socks: 'socks',
    Cat: 'cat-face',
    Water: 'droplet',
  },
  Meals: {
    Apple: 'red-apple',
    Banana: 'banana',
    Milk: 'glass-of-milk',
    Bread: 'bread',
    Pasta: 'spaghetti',
    Cheese: 'cheese-wedge',
    Biscuit: 'cookie',
    Carrot: 'carrot',
    Water: 'droplet',
  },
  Transport: {
    Bus: 'bus',
    Car: 'automobile',
    Train: 'locomotive',
    Bike: 'bicycle',
    Ticket: 'ticket',
    Stop: 'stop-sign',
    Seat: 'seat',
    Walk: 'running-shoe',
  },
  School: {
    Book: 'open-book',
    Crayon: 'crayon',
    Scissors: 'scissors',
    Paint: 'artist-palette',
    Bag: 'backpack',
    Drum: 'drum',
    Puzzle: 'puzzle-piece',
    Toilet: 'toilet',
  },
  Playground: {
    Slide: 'playground-slide',
    Ball: 'soccer-ball',
    Duck: 'duck',
    Dog: 'dog-face',
    Tree: 'deciduous-tree',
    Kite: 'kite',
    'Ice cream': 'soft-ice-cream',
    Flower: 'tulip',
    Water: 'droplet',
  },
};

export const ICON_OF = new Map(
  Object.values(SAMPLE_SCENES).flatMap((cards) => Object.entries(cards))
);

/** Things that have no card yet, for the camera. */
export const CAMERA_THINGS = {
  Juice: 'beverage-box',
  Balloon: 'balloon',
  Strawberry: 'strawberry',
  Umbrella: 'umbrella',
};
