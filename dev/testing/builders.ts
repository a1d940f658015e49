import type { Account, CatalogItem, Conversation, Message } from '@core/api';

export function buildAccount(): Account {
  return {
    user: {
      id: 'user-1',
      workspaceId: 'workspace-1',
      name: 'Lena Hofer',
      email: 'lena@example.com',
      role: 'owner',
      departmentIds: ['department-1'],
      visibleDepartmentIds: ['department-1'],
      active: true,
      isDeleted: false,
      pushEnabled: true,
    },
    isEmailVerified: true,
    hasPassword: true,
    workspace: {
      id: 'workspace-1',
      name: 'Studio Lumen',
      currency: 'EUR',
      timeZone: 'Europe/Vienna',
      defaultLang: 'en',
      address: '',
      planSeats: 3,
      planStatus: 'active',
      createdAt: '2027-01-01T00:00:00Z',
    },
    permissions: {
      viewAllConversations: true,
      editCatalog: true,
      viewReports: true,
      editPipeline: true,
    },
  };
}

export function buildConversation(fields: Partial<Conversation> = {}): Conversation {
  return {
    id: 'conversation-1',
    workspaceId: 'workspace-1',
    customerId: 'customer-1',
    customer: { name: 'Sofia Marin', language: 'en', leadScore: 'warm' },
    channelId: 'channel-1',
    platform: 'whatsapp',
    departmentId: 'department-1',
    status: 'open',
    aiEnabled: true,
    aiState: { status: 'on' },
    isUrgent: false,
    isOptedOut: false,
    isLastMessageDeleted: false,
    unreadCount: 0,
    lastMessageAt: '2027-01-05T10:00:00Z',
    lastMessageText: 'Hello',
    lastMessageAuthor: 'customer',
    replyWindow: { isOpen: true, closesAt: '2999-01-01T00:00:00Z' },
    version: 1,
    ...fields,
  };
}

export function buildMessage(fields: Partial<Message> = {}): Message {
  return {
    id: 'message-1',
    conversationId: 'conversation-1',
    direction: 'in',
    author: 'customer',
    origin: 'platform',
    text: 'Hello',
    attachments: [],
    buttons: [],
    sources: [],
    isUnsupported: false,
    isDeleted: false,
    status: 'delivered',
    createdAt: '2027-01-05T10:00:00Z',
    sequence: 1,
    version: 1,
    ...fields,
  };
}

export function buildCatalogItem(fields: Partial<CatalogItem> = {}): CatalogItem {
  return {
    id: 'item-1',
    workspaceId: 'workspace-1',
    kind: 'service',
    name: { en: 'Haircut' },
    description: {},
    otherNames: [],
    price: '30.00',
    isFromPrice: false,
    contents: [],
    active: true,
    ...fields,
  };
}
