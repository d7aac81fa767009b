export const MENUS = {
  restaurant: [
    { name: 'Harira', price: 6.5, note: 'Lentil and chickpea soup, with dates' },
    { name: 'Mezze platter', price: 12.5, note: 'Hummus, moutabal, falafel and warm bread' },
    { name: 'Lamb tajine', price: 19.5, note: 'With prunes and roasted almonds' },
    { name: 'Chicken bastilla', price: 16, note: 'Contains nuts' },
    { name: 'Vegetable couscous', price: 14.5, note: null },
    { name: 'Catch of the day', price: null, note: 'Ask for the price' },
    { name: 'Mint tea', price: 3, note: null },
  ],
  grill: [
    { name: 'Adana kebap', price: 15.5, note: 'With bulgur and salad' },
    { name: 'Lahmacun', price: 5, note: null },
    { name: 'Künefe', price: 7, note: null },
  ],
  bakery: [
    { name: 'Simit', price: 1.4, note: null },
    { name: 'Msemen', price: 1.75, note: 'Plain or with honey' },
    { name: 'Baklava, 500 g', price: 11, note: null },
  ],
};

// `days` is the first and last day, counted from today. Each list has an item that is not current.
export const OFFERS = {
  restaurant: [
    { title: 'Family menu for four, €55', days: [-4, 17] },
    { title: 'Free mint tea with every lunch', days: [-10, 5] },
    { title: 'Couscous week: second plate half price', days: [10, 17] },
  ],
  shop: [
    { title: '10% off for students', days: [-7, 21] },
    { title: 'Opening week discount', days: [-30, -23] },
  ],
};

export const ANNOUNCEMENTS = [
  {
    title: 'Quran classes for children: registration is open',
    body: 'Classes for ages 6 to 12 are on Saturday mornings. Register at the office after Asr.',
    days: [-2, 19],
  },
  {
    title: 'Please come to Jumuah on foot or by bicycle',
    body: 'The car park is being repaved. Two spaces stay open for visitors with a disability.',
    days: [-6, 8],
  },
  { title: 'Open day for neighbours', body: 'Tours and tea from 14:00.', days: [7, 14] },
  { title: 'Clothing collection', body: 'Thank you to everyone who gave.', days: [-28, -14] },
];

export const REVIEWS = {
  mosque: [
    {
      rating: 5,
      text: "Calm and spotless. The women's area is bright and has its own ablution room.",
      reply: 'Thank you. You are always welcome.',
    },
    { rating: 5, text: 'مسجد هادئ ونظيف، والخطبة مترجمة. أنصح بالحضور مبكرًا يوم الجمعة.' },
    { rating: 4, text: 'Cuma günü çok kalabalık oluyor, erken gelmekte fayda var.' },
  ],
  restaurant: [
    {
      rating: 5,
      text: 'The lamb tajine is worth the trip. They showed us a quiet room to pray Maghrib.',
      reply: 'Thank you! The prayer room is open to every guest.',
    },
    { rating: 5, text: 'الطعام لذيذ والخدمة سريعة، والمكان مناسب للعائلات.' },
    {
      rating: 3,
      text: 'Yemekler güzeldi ama cumartesi akşamı kırk dakika bekledik.',
      reply: 'Özür dileriz. Artık hafta sonu için rezervasyon alıyoruz.',
    },
    {
      rating: 4,
      text: 'Ruime porties en vriendelijke bediening. Er wordt geen alcohol geschonken.',
    },
    { rating: 5, text: 'Très bon accueil, et le certificat halal est affiché près de la caisse.' },
  ],
  shop: [
    { rating: 5, text: 'Always fresh, and the staff take the time to help.' },
    { rating: 4, text: 'Gute Auswahl und faire Preise. Samstags ist es voll.' },
  ],
  service: [
    { rating: 5, text: 'They explained everything to my mother in her own language.' },
    { rating: 4, text: 'تعامل محترم ومواعيد دقيقة. شكرًا لكم.' },
  ],
};
