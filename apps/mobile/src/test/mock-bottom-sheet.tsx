import { Portal, PortalProvider } from '@gorhom/portal';

const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');

// The library's mock renders a modal inline, inside the screen that an open sheet marks `aria-hidden`.
class PortalModal extends libraryMock.BottomSheetModal {
  render() {
    return <Portal>{super.render()}</Portal>;
  }
}

export const mockBottomSheet = { ...libraryMock, BottomSheetModal: PortalModal, BottomSheetModalProvider: PortalProvider };
