export const PLATFORMS = {
  whatsapp: { name: 'WhatsApp', icon: 'whatsapp', color: 'channelWhatsApp' },
  instagram: { name: 'Instagram', icon: 'instagram', color: 'channelInstagram' },
  messenger: { name: 'Messenger', icon: 'facebook-messenger', color: 'channelMessenger' },
} as const;

export type PlatformName = keyof typeof PLATFORMS;
