import type { IconKey } from '@/domain/icons';

import type { IconText } from './enIcons';

export const koIcons: Record<IconKey, IconText> = {
  medicine: {
    label: '약',
    description: '빨갛고 노란 캡슐',
    starterPhrases: ['처방약 받아 오기', '약통 채우기', '약사에게 물어보기'],
  },
  call: {
    label: '전화',
    description: '수화기',
    starterPhrases: ['다시 전화하기', '가족에게 전화하기', '예약 전화하기'],
  },
  groceries: {
    label: '장보기',
    description: '쇼핑 카트',
    starterPhrases: ['우유와 달걀 사기', '과일 사기', '저녁거리 사기'],
  },
  drive: {
    label: '운전',
    description: '빨간 자동차',
    starterPhrases: ['데리러 가기', '기름 넣기', '차 옮겨 놓기'],
  },
  doctor: {
    label: '병원',
    description: '청진기',
    starterPhrases: ['검진 예약하기', '진료 받으러 가기', '검사 결과 듣기'],
  },
  message: {
    label: '문자',
    description: '화살표가 있는 휴대폰',
    starterPhrases: ['답장 보내기', '안부 문자 보내기', '사진 보내기'],
  },
  email: {
    label: '메일',
    description: '골뱅이표가 있는 봉투',
    starterPhrases: ['메일 답장하기', '자료 보내기', '받은 메일 확인하기'],
  },
  meet: {
    label: '모임',
    description: '악수하는 두 손',
    starterPhrases: ['친구 만나기', '모임 날짜 잡기', '회의 준비하기'],
  },
  meal: {
    label: '식사',
    description: '프라이팬 위의 달걀',
    starterPhrases: ['저녁 준비하기', '밥 안치기', '식당 예약하기'],
  },
  laundry: {
    label: '빨래',
    description: '초록색 티셔츠',
    starterPhrases: ['세탁기 돌리기', '빨래 널기', '세탁소에서 옷 찾기'],
  },
  clean: {
    label: '청소',
    description: '빗자루',
    starterPhrases: ['청소기 돌리기', '설거지하기', '화장실 청소하기'],
  },
  trash: {
    label: '쓰레기',
    description: '철망 바구니',
    starterPhrases: ['쓰레기 내놓기', '분리수거하기', '음식물 버리기'],
  },
  bank: {
    label: '은행',
    description: '신용 카드',
    starterPhrases: ['공과금 내기', '돈 보내기', '현금 찾기'],
  },
  parcel: {
    label: '택배',
    description: '종이 상자',
    starterPhrases: ['택배 찾기', '택배 보내기', '반품하기'],
  },
  papers: {
    label: '서류',
    description: '종이와 연필',
    starterPhrases: ['신청서 쓰기', '서류 떼기', '서류 내기'],
  },
  gift: {
    label: '선물',
    description: '리본을 묶은 상자',
    starterPhrases: ['생일 선물 사기', '카드 쓰기', '꽃 주문하기'],
  },
  exercise: {
    label: '운동',
    description: '보라색 신발',
    starterPhrases: ['산책하기', '스트레칭하기', '체육관 가기'],
  },
  plants: {
    label: '화분',
    description: '흙에 심은 초록 잎',
    starterPhrases: ['화분에 물 주기', '화분 옮기기', '분갈이하기'],
  },
  family: {
    label: '가족',
    description: '마당이 있는 집',
    starterPhrases: ['가족 보러 가기', '아이 데리러 가기', '가족 식사 날 잡기'],
  },
  other: {
    label: '기타',
    description: '전구',
    starterPhrases: ['찾아보기', '생각난 것 적어 두기', '볼일 보기'],
  },
};
