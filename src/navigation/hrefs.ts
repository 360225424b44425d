import type { Href } from 'expo-router';

export const hrefs = {
  signIn: '/sign-in',
  join: '/join',
  forgotPassword: '/forgot-password',

  today: '/',
  people: '/people',
  pipelines: '/pipelines',
  tasks: '/tasks',

  capture: '/capture',
  importContacts: '/import-contacts',
  prayers: '/prayers',
  sync: '/sync',

  person: (personId: string) => `/person/${personId}`,
  personEdit: (personId: string) => `/person/${personId}/edit`,
  recorder: (personId: string) => `/person/${personId}/record`,

  board: (pipelineId: string) => `/pipeline/${pipelineId}`,
  pipelineEdit: (pipelineId: string) => `/pipeline/${pipelineId}/edit`,
  newPipeline: '/pipeline/new',
  newcomersPipeline: '/pipeline/new?template=newcomers',

  task: (taskId: string) => `/task/${taskId}`,
  newTask: (personId?: string) => (personId ? `/task/new?personId=${personId}` : '/task/new'),

  settings: '/settings',
  classifications: (table: 'categories' | 'homeGroups' | 'departments') =>
    `/settings/lists/${table}`,
  export: '/settings/export',
  permissions: '/settings/permissions',
  privacy: '/settings/privacy',

  team: '/team',
  member: (memberId: string) => `/team/${memberId}`,
  devices: (memberId: string) => `/team/${memberId}/devices`,
} as const satisfies Record<string, Href | ((parameter: never) => Href)>;
