import type { DestinationFields } from '../../src/domain/destinations/destination';

const DESTINATION_ROWS = {
  harajuku: ['Harajuku Station', 'Jingumae 1, Shibuya, Tokyo', 35.6702, 139.7027],
  yoyogiPark: ['Yoyogi Park', 'Yoyogi Kamizonocho, Shibuya, Tokyo', 35.6715, 139.6949],
  yoyogiGym: ['Yoyogi National Gymnasium', 'Jinnan 2, Shibuya, Tokyo', 35.6677, 139.7003],
  budokan: ['Nippon Budokan', 'Kitanomaru Koen, Chiyoda, Tokyo', 35.6933, 139.7499],
  dome: ['Tokyo Dome', 'Koraku 1, Bunkyo, Tokyo', 35.7056, 139.7519],
  shimokita: ['Shimokitazawa', 'Kitazawa 2, Setagaya, Tokyo', 35.6616, 139.6683],
  jimbocho: ['Jimbocho', 'Kanda Jimbocho, Chiyoda, Tokyo', 35.6959, 139.7576],
  theatre: ['New National Theatre', 'Honmachi 1, Shibuya, Tokyo', 35.6826, 139.6859],
  ueno: ['Ueno Park', 'Ueno Koen, Taito, Tokyo', 35.7148, 139.7734],
  sumida: ['Sumida Park', 'Mukojima 1, Sumida, Tokyo', 35.7119, 139.8037],
  jingu: ['Jingu Stadium', 'Kasumigaokamachi, Shinjuku, Tokyo', 35.6745, 139.7171],
  takao: ['Mt. Takao', 'Takaomachi, Hachioji, Tokyo', 35.6251, 139.2437],
  redBrick: ['Red Brick Warehouse', 'Shinko 1, Naka, Yokohama', 35.4526, 139.6429],
  kannai: ['Kannai Hall', 'Sumiyoshicho 4, Naka, Yokohama', 35.4467, 139.6353],
  yamashita: ['Yamashita Park', 'Yamashitacho, Naka, Yokohama', 35.4458, 139.6499],
  enoshima: ['Enoshima', 'Enoshima, Fujisawa, Kanagawa', 35.2997, 139.4803],
  hakone: ['Hakone-Yumoto', 'Yumoto, Hakone, Kanagawa', 35.2333, 139.1036],
  toshogu: ['Toshogu Shrine', 'Sannai, Nikko, Tochigi', 36.7581, 139.5989],
  chuzenji: ['Lake Chuzenji', 'Chugushi, Nikko, Tochigi', 36.7394, 139.4936],
  odori: ['Odori Park', 'Odori Nishi, Chuo, Sapporo', 43.0599, 141.3475],
  fushimi: ['Fushimi Inari', 'Fukakusa, Fushimi, Kyoto', 34.9671, 135.7727],
  nishiki: ['Nishiki Market', 'Nakauoyacho, Nakagyo, Kyoto', 35.005, 135.7649],
  osakaHall: ['Osaka-jo Hall', 'Osakajo 3, Chuo, Osaka', 34.6896, 135.5301],
  kenrokuen: ['Kenrokuen', 'Kenrokumachi, Kanazawa, Ishikawa', 36.5621, 136.6627],
  jozenji: ['Jozenji Avenue', 'Kokubuncho, Aoba, Sendai', 38.2655, 140.8672],
  marineMesse: ['Marine Messe', 'Okihamamachi, Hakata, Fukuoka', 33.6075, 130.4017],
  alfama: ['Alfama', 'Santa Maria Maior, Lisbon', 38.7114, -9.1301],
  belem: ['Belém Tower', 'Avenida Brasília, Lisbon', 38.6916, -9.216],
} satisfies Record<string, [name: string, address: string, lat: number, lng: number]>;

export type DestinationKey = keyof typeof DESTINATION_ROWS;

export const DESTINATION_KEYS = Object.keys(DESTINATION_ROWS) as DestinationKey[];

export function getSampleDestination(key: DestinationKey): DestinationFields {
  const [name, address, lat, lng] = DESTINATION_ROWS[key];
  return { name, query: name, address, lat, lng };
}
