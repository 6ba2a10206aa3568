import { create } from 'zustand';
import type { BannerContent } from '../components/Banner';

/** The one message that stays at the top of whichever screen is showing, until it is dismissed or overtaken. */
export const useNoticeStore = create<{ notice: BannerContent | null }>(() => ({ notice: null }));

export const showNotice = (notice: BannerContent) => useNoticeStore.setState({ notice });
export const clearNotice = () => useNoticeStore.setState({ notice: null });
